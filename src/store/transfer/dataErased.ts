import { createAction } from '@reduxjs/toolkit';

/** Returns every slice to its initial state. */
export const dataErased = createAction('transfer/dataErased');
