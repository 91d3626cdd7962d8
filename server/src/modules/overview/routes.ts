import { Router } from "express";

export const overviewRouter = Router();
