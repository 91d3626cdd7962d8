import { Router } from "express";

export const portraitRouter = Router();
