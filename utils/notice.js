export const INDEPENDENCE_NOTICE =
  'Readback is independent of the European Union Aviation Safety Agency. Official publications govern operational decisions.';

export const SHORT_INDEPENDENCE_NOTICE = 'Independent of EASA. Official publications govern.';
