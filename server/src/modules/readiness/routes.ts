import { Router } from "express";

export const readinessRouter = Router();
