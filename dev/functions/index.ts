import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/create-functions';

initializeApp();

module.exports = createFunctions();
