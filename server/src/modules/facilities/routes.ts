import { Router } from "express";

export const facilityRouter = Router();
