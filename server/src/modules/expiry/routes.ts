import { Router } from "express";

export const expiryRouter = Router();
