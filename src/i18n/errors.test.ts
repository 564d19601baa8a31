import { zErrorCode } from '@/services/api/generated/zod.gen';

import * as en from './en';

test('every error code of the API has exactly one translation', () => {
  const translatedCodes = Object.values(en).flatMap(namespace =>
    Object.keys(namespace.errors ?? {})
  );

  expect(translatedCodes.sort()).toEqual([...zErrorCode.options, 'network'].sort());
});
