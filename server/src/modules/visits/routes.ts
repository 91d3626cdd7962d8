import { Router } from "express";

export const visitRouter = Router();
