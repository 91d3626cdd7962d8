import { Router } from "express";

export const approvalRouter = Router();
