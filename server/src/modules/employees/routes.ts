import { Router } from "express";

export const employeeRouter = Router();
