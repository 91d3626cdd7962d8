import { Router } from "express";

export const rollCallRouter = Router();
