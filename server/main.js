#!/usr/bin/env node
// The welding-job-tracker command.
import { serve } from './serve.js';
import { loadSettings } from './settings.js';

await serve(loadSettings());
