import { Router } from "express";

export const groupRouter = Router();
