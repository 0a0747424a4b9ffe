import { Router } from 'express';
import type { Backend } from '../backend';
import { DELETION_PAGE } from '../content/terms/index';
import {
  advanceDeletionPage,
  showDeletionPage,
  showTermsPage,
} from '../controllers/pages.controller';

/** The few pages for a browser, beside the API. */
export function mountPages(backend: Backend): Router {
  return Router()
    .get('/privacy', showTermsPage(backend, 'privacy'))
    .get('/forum-rules', showTermsPage(backend, 'rules'))
    .get(DELETION_PAGE, showDeletionPage)
    .post(DELETION_PAGE, advanceDeletionPage(backend));
}
