import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

const CONFIGURATION_PATHS = [
    'app.config.js',
    'assets',
    'lib/device/shortcut-action.json',
    'package.json',
    'plugins',
];

// Any Gradle source set except those for debugging and tests.
const RELEASE_MANIFEST_PATTERN =
    /src[/\\](?!debug|test|androidTest)\w+[/\\]AndroidManifest\w*\.xml$/;

/** Copies the app's configuration to a temporary directory. */
export function createProject() {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'scenekeep-'));

    for (const relativePath of CONFIGURATION_PATHS) {
        fs.cpSync(
            path.join(ROOT_DIRECTORY, relativePath),
            path.join(directory, relativePath),
            { recursive: true },
        );
    }

    fs.symlinkSync(
        MODULES_DIRECTORY,
        path.join(directory, 'node_modules'),
        'junction',
    );

    return {
        runPrebuild(platform, variant) {
            const cliPath = path.join(MODULES_DIRECTORY, 'expo/bin/cli');

            execFileSync(
                process.execPath,
                [cliPath, 'prebuild', '--no-install', '--platform', platform],
                {
                    cwd: directory,
                    env: {
                        ...process.env,
                        APP_VARIANT: variant,
                        CI: '1',
                        EXPO_NO_TELEMETRY: '1',
                        EXPO_OFFLINE: '1',
                    },
                    stdio: 'pipe',
                },
            );
        },

        readText(relativePath) {
            return fs.readFileSync(path.join(directory, relativePath), 'utf8');
        },

        removeDirectory() {
            fs.rmSync(directory, { recursive: true });
        },
    };
}

export function readModuleFile(relativePath) {
    return fs.readFileSync(path.join(MODULES_DIRECTORY, relativePath), 'utf8');
}

/** Reads the manifests that Gradle would merge into a release's manifest. */
export function readLibraryManifests() {
    return fs
        .readdirSync(MODULES_DIRECTORY, { recursive: true })
        .filter((relativePath) => RELEASE_MANIFEST_PATTERN.test(relativePath))
        .map(readModuleFile);
}
