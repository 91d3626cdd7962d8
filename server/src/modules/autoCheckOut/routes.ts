import { Router } from "express";

export const autoCheckOutRouter = Router();
