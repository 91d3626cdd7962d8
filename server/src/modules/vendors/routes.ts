import { Router } from "express";

export const vendorRouter = Router();
