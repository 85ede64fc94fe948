// What a job card's QR code holds.
const PAYLOAD = /^WJ1:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

export const qrPayloadOf = (jobId) => `WJ1:${jobId}`;

// Case is ignored because keyboard-style scanners follow Caps Lock.
export const jobIdInPayload = (text) => PAYLOAD.exec(text.trim())?.[1].toLowerCase() ?? null;
