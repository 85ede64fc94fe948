// What the server says about reaching phones over the shop's network.
export const networkWords = {
  howPhonesJoin: (origin, setUpUrls, fingerprint) =>
    `Phones use ${origin}/app/\nTo set one up, open ${setUpUrls.join(' or ')} on it.\n` +
    `The certificate’s fingerprint is ${fingerprint}`,
  noNetwork: 'This PC is on no local network. Connect it, or set HOST to its address.',
  portFaults: {
    EADDRINUSE: (port, setting) =>
      `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`,
    EACCES: (port, setting) =>
      `This user may not open port ${port}. Set ${setting} to 1024 or above.`,
  },
  cannotListen: (address, reason) => `The address ${address} cannot be used: ${reason}`,
  nameTaken: (name) =>
    `Another computer answers as ${name}, and phones will go there. If it is this shop’s old server, stop it.`,
  notAnnounced: (reason) => `The server’s name could not be announced to phones: ${reason}`,
  onlyThisPc: 'HOST limits the server to this PC. Remove that setting, and restart the server.',
  onlyAtThePc: (origin) => `This can be switched only at the server’s PC, in ${origin}/app/`,
  notSaved: (reason) => `The switch could not be saved in settings.env: ${reason}`,
  ownWay: 'The server’s settings decide how phones reach it',
  fixedBy: {
    SHOP_NETWORK: 'Set by SHOP_NETWORK, where the server is started',
    HOST: 'The HOST setting needs this on',
  },
};
