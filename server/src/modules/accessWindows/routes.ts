import { Router } from "express";

export const accessWindowRouter = Router();
