import type { ErrorRequestHandler } from 'express';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const answerRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  const refusal = error instanceof SyntaxError ? new Refusal(400, 'IR_06', error.message) : error;
  if (!(refusal instanceof Refusal)) return next(error);
  const { status, code, message } = refusal;
  // Hyperswitch names this key differently when it could not decode the request.
  const typeKey = status === 400 && code === 'IR_06' ? 'error_type' : 'type';
  response.status(status).json({ error: { [typeKey]: 'invalid_request', code, message } });
};
