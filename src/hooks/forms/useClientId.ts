import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form creates. It is the same on a retry, so one record results. */
export const useClientId = () => useState(() => randomUUID())[0];
