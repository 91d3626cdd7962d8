import { Router } from "express";

export const accessOverrideRouter = Router();
