import { Router } from 'express';
import type { Backend } from '../backend';

export function mountPages(_backend: Backend): Router {
  return Router();
}
