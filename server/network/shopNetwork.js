// The server's own HTTPS on the shop's network. It follows the PC's addresses as they come and go.
import { lookup } from 'node:dns/promises';
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { networkWords as words } from '../../locales/network.js';
import { saveSetting } from '../settingsFile.js';
import { isLoopback, originAt, shopAddresses } from './addresses.js';
import { createAnnouncer } from './announcer.js';
import { fingerprintOf } from './certificates.js';
import { CannotListen, openListeners } from './listeners.js';
import { plainServer, SET_UP_PATH } from './setUpRoutes.js';

const LOOK_EVERY = 3000;

export class ShopNetwork {
  #listeners = new Map();
  #announcer = createAnnouncer();
  #latest = Promise.resolve();
  #problem = null;
  #reported = null;
  #stopped = false;
  #answers;
  #ports;
  #ownAddress;
  #timer;

  constructor(identity, settings, output) {
    Object.assign(this, { identity, settings, output, on: settings.shopNetwork });
  }

  /** `server` is the API's HTTP server. It answers for every listener, listening itself or not. */
  async start(server) {
    const own = server.address();
    this.#ownAddress = own?.address;
    this.#ports = { secure: this.settings.httpsPort, plain: own?.port ?? this.settings.port };
    this.#answers = {
      answerSecurely: (request, response) => server.emit('request', request, response),
      answerPlainly: (await plainServer(this)).routing,
    };
    this.#problem = await this.#follow().catch((error) => error.message);
    this.#reported = this.news;
    this.#timer = setInterval(() => this.look(), LOOK_EVERY);
  }

  /** The switch is kept in this PC's settings, so a backup tried on another PC stays off the network. */
  async turn(on) {
    await saveSetting(this.settings.dataDir, 'SHOP_NETWORK', on ? 'on' : 'off');
    this.on = on;
    await this.look();
  }

  /** Brings the listeners and the announcement into line with the switch and the addresses. */
  look() {
    this.#latest = this.#latest.then(async () => {
      if (this.#stopped) return;
      this.#problem = await this.#follow().catch((error) => error.message);
      if (this.news && this.news !== this.#reported) this.output.log(this.news);
      this.#reported = this.news;
    });
    return this.#latest;
  }

  async #addresses() {
    const { onlyHost } = this.settings;
    if (!onlyHost) return shopAddresses(networkInterfaces());
    return [this.#ownAddress ?? (await lookup(onlyHost, { order: 'ipv4first' })).address];
  }

  // Answers with what is wrong, or null.
  async #follow() {
    const wanted = this.on ? await this.#addresses() : [];
    for (const [address, listeners] of this.#listeners) {
      if (wanted.includes(address)) {
        await listeners.renew();
      } else {
        listeners.close();
        this.#listeners.delete(address);
      }
    }
    let problem = this.on && wanted.length === 0 ? words.noNetwork : null;
    for (const address of wanted.filter((one) => !this.#listeners.has(one))) {
      problem = (await this.#open(address)) ?? problem;
    }
    const addresses = [...this.#listeners.keys()].filter((one) => isIPv4(one) && !isLoopback(one));
    const service = { name: this.identity.name, port: this.#ports.secure, addresses };
    await this.#announcer.follow(addresses.length > 0 ? service : null);
    return problem;
  }

  async #open(address) {
    const ports = { ...this.#ports, ...(address === this.#ownAddress && { plain: null }) };
    try {
      const { identity } = this;
      const listeners = await openListeners({ address, identity, ports, ...this.#answers });
      this.#listeners.set(address, listeners);
      // A port of 0 is chosen once, and then serves every address.
      this.#ports = {
        secure: listeners.securePort,
        plain: listeners.plainPort ?? this.#ports.plain,
      };
    } catch (error) {
      if (!(error instanceof CannotListen)) throw error;
      return error.message;
    }
  }

  get problem() {
    return this.#problem ?? this.#announcer.problem();
  }

  /** What the server's window says of all this, or null while it is off. */
  get news() {
    const ways =
      this.isOpen && words.howPhonesJoin(this.origin(), this.setUpUrls, this.fingerprint);
    return [ways, this.problem].filter(Boolean).join('\n') || null;
  }

  get isOpen() {
    return this.#listeners.size > 0;
  }

  /** The address that phones use, or the same server under one of its IP addresses. */
  origin(host = this.identity.name) {
    return originAt('https', host, this.#ports.secure);
  }

  /** Where someone at this PC opens the app. */
  get ownOrigin() {
    return originAt('http', this.#ownAddress, this.#ports.plain);
  }

  /** By IP address, which a phone can open before it knows or trusts anything. */
  get setUpUrls() {
    const urlAt = (address) => originAt('http', address, this.#ports.plain) + SET_UP_PATH;
    return [...this.#listeners.keys()].map(urlAt);
  }

  get fingerprint() {
    return fingerprintOf(this.identity.root);
  }

  get expiresAt() {
    return [...this.#listeners.values()][0]?.expiresAt();
  }

  /** Takes no more connections. Those that are open last until `hangUp`. */
  async stop() {
    this.#stopped = true;
    clearInterval(this.#timer);
    await this.#latest;
    for (const listeners of this.#listeners.values()) listeners.stopListening();
    await this.#announcer.follow(null);
  }

  hangUp() {
    for (const listeners of this.#listeners.values()) listeners.close();
  }
}
