import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './create-functions';

initializeApp();

module.exports = createFunctions();
