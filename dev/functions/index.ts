import { tmpdir } from 'node:os';
import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from './createDevDependencies';

// The CLI first loads this module with an empty environment, only to list the functions.
const mediaDirectory = process.env.MEDIA_DIRECTORY ?? path.join(tmpdir(), 'bleacherbook-media');

module.exports = createFunctions(createDevDependencies(initializeApp(), mediaDirectory));
