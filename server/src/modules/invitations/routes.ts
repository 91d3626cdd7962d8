import { Router } from "express";

export const invitationRouter = Router();
