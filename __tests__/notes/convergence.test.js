import * as fc from 'fast-check';

import { findDocument } from '../../dev/testAccounts';
import { ApiError } from '../../services/httpClient';
import { createAccount } from '../support/server';
import { backUpNotes, readServerNotes } from './serverNotes';
import { loseReply, runInFlight, SimulatedDevice } from './simulatedDevice';

const SEED = Number(process.env.NOTES_SEED ?? 145);
const RUN_COUNT = Number(process.env.NOTES_RUN_COUNT ?? 25);
const STEP_COUNT = 70;
const DEVICE_COUNT = 3;
const MAX_SETTLE_ROUND_COUNT = 10;
const TIMEOUT_PER_RUN_MS = 20_000;

/** Three devices of one account, and the texts that were saved and that no user gave up. */
class Simulation {
  expectedTexts = new Set();
  textCount = 0;
  delayedRequests = [];

  static async start() {
    const account = await createAccount();
    const document = await findDocument(account, 'Part-145');
    const devices = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => SimulatedDevice.start(account, document)),
    );
    return Object.assign(new Simulation(), { account, devices });
  }

  createText() {
    const text = `Text ${++this.textCount}`;
    this.expectedTexts.add(text);
    return text;
  }

  async deliverDelayedRequests() {
    for (const send of this.delayedRequests.splice(0)) await send().catch(() => {});
  }

  /** Ends all faults, then syncs and resolves each conflict without giving up a text. */
  async settle() {
    await this.deliverDelayedRequests();
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
      const recordsBefore = this.serializeRecords();
      for (const device of this.devices) {
        device.isOffline = false;
        await device.sync();
        for (const note of findConflicts(device)) await device.resolve(note, 'both');
      }
      if (this.serializeRecords() === recordsBefore) return;
    }
  }

  serializeRecords() {
    return JSON.stringify(this.devices.map(({ storage }) => [...storage.records]));
  }

  describeDevices() {
    return this.devices.map((device) => describeNotes(device.notes));
  }
}

const describeNotes = (notes) =>
  notes.map(({ id, text, syncState = 'synced' }) => `${id} ${text} ${syncState}`).sort();

const findConflicts = (device) => device.notes.filter(({ syncState }) => syncState === 'conflict');

const pickItem = (items, number) => items[number % items.length];

const pickEditableNote = (device, number) =>
  pickItem(
    device.notes.filter(({ syncState }) => syncState !== 'conflict'),
    number,
  );

const failRequest = (number, fail) => (send, request, index) =>
  index === number % 3 ? fail(send) : send();

async function editNote(simulation, device, note) {
  if (!note) return;
  simulation.expectedTexts.delete(note.text);
  await device.edit(note, simulation.createText());
}

/** Each step takes the simulation, a device and a random number. */
const STEPS = {
  add: (simulation, device) => device.add(simulation.createText()),

  edit: (simulation, device, number) =>
    editNote(simulation, device, pickEditableNote(device, number)),

  async editAcrossSync(simulation, device, number) {
    const openedNote = pickEditableNote(device, number);
    await device.sync();
    await editNote(simulation, device, openedNote);
  },

  editDuringSync: (simulation, device, number) =>
    device.sync(runInFlight(() => STEPS.edit(simulation, device, number))),

  async delete(simulation, device, number) {
    const note = pickEditableNote(device, number);
    if (!note) return;
    simulation.expectedTexts.delete(note.text);
    await device.delete(note);
  },

  async resolve(simulation, device, number) {
    const [note] = findConflicts(device);
    if (!note) return;
    const choice = pickItem(['local', 'server', 'both'], number);
    if (choice === 'local') simulation.expectedTexts.delete(note.serverContent.text);
    if (choice === 'server') simulation.expectedTexts.delete(note.text);
    await device.resolve(note, choice);
  },

  sync: (simulation, device) => device.sync(),

  syncAllAtOnce: ({ devices }) => Promise.all(devices.map((device) => device.sync())),

  loseReply: (simulation, device, number) => device.sync(failRequest(number, loseReply)),

  timeOutRequest: ({ delayedRequests }, device, number) =>
    device.sync(
      failRequest(number, (send) => {
        delayedRequests.push(send);
        throw new ApiError();
      }),
    ),

  deliverDelayedRequests: (simulation) => simulation.deliverDelayedRequests(),

  async crashDuringSync(simulation, device, number) {
    device.disk.writesUntilCrash = number % 4;
    await device.sync();
    device.disk.writesUntilCrash = Infinity;
  },

  restart: (simulation, device) => device.restart(),

  setConnection(simulation, device, number) {
    device.isOffline = number % 3 === 0;
  },
};

const RESTORE_STEPS = {
  backUp(simulation) {
    simulation.restoreBackup = backUpNotes(simulation.account);
  },
  restore: (simulation) => simulation.restoreBackup?.(),
};

async function runScenario(steps, scenario) {
  const simulation = await Simulation.start();
  for (const [name, deviceIndex, number] of scenario) {
    await steps[name](simulation, simulation.devices[deviceIndex], number);
  }

  await simulation.settle();

  const serverNotes = await readServerNotes(simulation.account);
  expect(simulation.describeDevices()).toEqual(
    Array(DEVICE_COUNT).fill(describeNotes(serverNotes)),
  );
  expect(serverNotes.map(({ text }) => text)).toEqual(
    expect.arrayContaining([...simulation.expectedTexts]),
  );
}

it.each([
  ['lost replies, late requests, offline spells and crashes', STEPS],
  ['database restores as well', { ...STEPS, ...RESTORE_STEPS }],
])(
  'three devices converge and lose no text through %s',
  async (description, steps) => {
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(steps)),
      fc.nat(DEVICE_COUNT - 1),
      fc.nat(11),
    );
    const scenarios = fc.noBias(fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }));

    await fc.assert(
      fc.asyncProperty(scenarios, (scenario) => runScenario(steps, scenario)),
      // Shrinking would replay hundreds of scenarios against the server.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
