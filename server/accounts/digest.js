// Codes and tokens are stored only as this digest.
import { hash } from 'node:crypto';

export const digest = (secret) => hash('sha256', secret, 'base64url');
