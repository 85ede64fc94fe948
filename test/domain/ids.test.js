// Derived ids are stored, so each must stay what it is.
import assert from 'node:assert/strict';
import test from 'node:test';
import { derivedId } from '../../domain/ids.js';

test('an id derived from a random one is a plain hash', () => {
  const id = derivedId('c2eea2c6-f108-4a1d-943a-d4a14093a9d6', 'dispatch');
  assert.equal(id, '31bc2e62-7ec0-55f8-bd46-096a53513b5d');
});

test('an id derived from a timed one keeps its time, and differs by purpose and source', () => {
  const [job, twin] = ['a', 'b'].map((last) => `018cc251-f400-7a1d-943a-d4a14093a9d${last}`);
  const ids = [derivedId(job, 'dp'), derivedId(job, 'dispatch'), derivedId(twin, 'dp')];
  assert.equal(ids[0], '018cc251-f400-75aa-8e35-fceb5df847b3');
  assert.ok(ids.every((id) => id.startsWith('018cc251-f400-7')));
  assert.equal(new Set(ids).size, 3);
});
