/* eslint-env es2022 */
import { bundleFunctions } from '../../functions/bundle-functions.mjs';

await bundleFunctions(import.meta.dirname, 'index.ts');
