/* eslint-env es2022 */
import { bundleFunctions } from './bundle-functions.mjs';

await bundleFunctions(import.meta.dirname, 'src/index.ts');
