import { addressSchema, codeProofSchema } from '@divit/domain/account/signIn';
import type { Terms } from '@divit/domain/account/terms';
import { languageSchema, type Language } from '@divit/domain/i18n/language';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import type { Request, RequestHandler } from 'express';
import type { Backend } from '../backend';
import { termsOf } from '../content/terms/index';
import { admit } from '../middleware/access';
import { readWebForm } from '../middleware/bodies';
import { languageOf } from '../middleware/language';
import { refusalFor } from '../middleware/refusals';
import { deletionPage, type DeletionStep } from '../pages/deletionPage';
import { termsPage } from '../pages/termsPage';
import { issueCode } from '../services/codes.service';
import { eraseAccountByCode } from '../services/deletion.service';

const pageLanguage = (request: Request): Language =>
  languageSchema.safeParse(request.query.lang).data ?? languageOf(request);

export function showTermsPage({ settings }: Backend, text: keyof Terms): RequestHandler {
  return (request, response) => {
    const language = pageLanguage(request);
    response.send(termsPage(language, termsOf(settings, language)[text]));
  };
}

export const showDeletionPage: RequestHandler = (request, response) => {
  response.send(deletionPage(pageLanguage(request), { step: 'address', email: '' }));
};

function stepOf(form: URLSearchParams): DeletionStep {
  const challengeId = form.get('challengeId');
  if (!challengeId) return { step: 'address', email: form.get('email') ?? '' };
  return { step: 'code', challengeId, eraseForumText: form.has('eraseForumText') };
}

async function nextStep(
  backend: Backend,
  request: Request,
  form: URLSearchParams,
): Promise<DeletionStep> {
  const at = stepOf(form);
  if (at.step === 'code') {
    await eraseAccountByCode(backend, {
      ...at,
      ...parseOrRefuse(codeProofSchema, Object.fromEntries(form)),
    });
    return { step: 'done' };
  }
  const order = {
    ...parseOrRefuse(addressSchema, at),
    language: pageLanguage(request),
    ip: request.ip ?? '',
  };
  const challengeId = await issueCode(backend, { ...order, purpose: 'deletion' });
  return { step: 'code', challengeId, eraseForumText: false };
}

/** Moves one step on, or shows the same step again with what went wrong. */
export function advanceDeletionPage(backend: Backend): RequestHandler {
  return async (request, response) => {
    const language = pageLanguage(request);
    let form = new URLSearchParams();
    try {
      await admit(backend, 'anyone', request, response);
      form = await readWebForm(request, response);
      response.send(deletionPage(language, await nextStep(backend, request, form)));
    } catch (error) {
      const refusal = refusalFor(error, backend.log);
      response
        .status(refusal.status)
        .send(deletionPage(language, stepOf(form), refusal.describe(language).message));
    }
  };
}
