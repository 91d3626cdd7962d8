import { Router } from "express";

export const pushRouter = Router();
