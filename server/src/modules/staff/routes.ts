import { Router } from "express";

export const staffRouter = Router();
