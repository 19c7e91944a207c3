/** A refusal whose `message` is written for the issuer and is shown as it is. */
export class IssuerError extends Error {
  override name = 'IssuerError';
}
