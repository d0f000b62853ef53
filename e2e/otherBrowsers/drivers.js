// WebKit and Firefox, as the system has them. Playwright drives only its own builds of these.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { Capabilities, WebDriver } from "selenium-webdriver";
import { Executor, HttpClient } from "selenium-webdriver/http/index.js";
import { waitForServer } from "selenium-webdriver/http/util.js";
import { findFreePort } from "selenium-webdriver/net/portprober.js";
import { scratchFolder } from "../../testing/serverProcess.js";
import { findProgram } from "../support/programs.js";

export const PATIENCE_MS = 90_000;

const QUIET_FIREFOX = {
  "app.normandy.enabled": false,
  "app.update.disabledForTesting": true,
  "browser.safebrowsing.malware.enabled": false,
  "browser.safebrowsing.phishing.enabled": false,
  "datareporting.healthreport.uploadEnabled": false,
  "datareporting.policy.dataSubmissionEnabled": false,
  "datareporting.usage.uploadEnabled": false,
  "dom.push.connection.enabled": false,
  "extensions.update.enabled": false,
  "media.gmp-manager.updateEnabled": false,
  "network.captive-portal-service.enabled": false,
  "network.connectivity-service.enabled": false,
  "network.dns.disabled": true,
  "network.proxy.allow_bypass": false,
  "network.proxy.failover_direct": false,
  "network.trr.mode": 5,
  "toolkit.telemetry.enabled": false,
};

export const ENGINES = {
  WebKit: {
    programs: [["WebKitWebDriver"], ["xvfb-run"], ["dbus-launch"]],
    command: (port) => ["xvfb-run", "--auto-servernum", "WebKitWebDriver", `--port=${port}`],
    capabilities: () => ({}),
  },
  Firefox: {
    programs: [["geckodriver"], ["firefox-esr", "firefox"]],
    command: (port) => ["geckodriver", `--port=${port}`],
    capabilities: () => ({
      "moz:firefoxOptions": {
        binary: findProgram("firefox-esr", "firefox"),
        args: ["--headless"],
        prefs: QUIET_FIREFOX,
      },
    }),
  },
};

export const missingFor = ({ programs }) =>
  programs.filter((names) => !findProgram(...names)).map(([name]) => name);

/** A proxy that hangs up, so that whatever a browser still sends home never leaves loopback. */
async function deadEnd(t) {
  const proxy = createServer((connection) => connection.destroy()).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  t.after(() => proxy.close());
  const address = `127.0.0.1:${proxy.address().port}`;
  return { proxyType: "manual", httpProxy: address, sslProxy: address, noProxy: ["127.0.0.1"] };
}

/** A browser with storage of its own, which ends with the test. */
export async function startBrowser(t, engine) {
  const port = await findFreePort("127.0.0.1");
  const [program, ...args] = engine.command(port);
  const home = scratchFolder();
  const child = spawn(program, args, {
    // A process group, so that the display and the browser stop with the driver.
    detached: true,
    stdio: "ignore",
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, NO_AT_BRIDGE: "1" },
  });
  const stop = () => child.exitCode ?? child.signalCode ?? process.kill(-child.pid);
  const stopped = once(child, "exit");
  process.once("exit", stop);
  t.after(() => (stop(), stopped));

  const url = `http://127.0.0.1:${port}`;
  await waitForServer(url, PATIENCE_MS);
  const driver = WebDriver.createSession(
    new Executor(new HttpClient(url)),
    new Capabilities({ ...engine.capabilities(), proxy: await deadEnd(t) })
  );
  await driver.manage().setTimeouts({ script: PATIENCE_MS });
  return driver;
}
