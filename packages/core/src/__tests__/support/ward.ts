import { startTestServer } from "@care-chat/server/testing";

import sharp from "sharp";
import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { eventually, StaffDevice, succeeds } from "./staff-device";

export function photo() {
    return sharp({
        create: { background: "#c86", channels: 3, height: 480, width: 640 },
    })
        .jpeg()
        .toBuffer();
}

/** Gives a test file its own real server, and each test its own organisation and devices. */
export function useWard() {
    let server;
    const devices = [];

    const closeDevices = () =>
        Promise.all(devices.splice(0).map((device) => device.close()));
    beforeAll(async () => {
        server = await startTestServer();
    });
    afterEach(closeDevices);
    afterAll(() => server.close());

    /** The first is an admin. */
    async function createPeople(names) {
        return (
            await server.createOrganisation(
                names.map((displayName, index) => ({
                    displayName,
                    isAdmin: index === 0,
                })),
            )
        ).people;
    }

    async function openDevice(person) {
        const device = await StaffDevice.create(server.url);
        devices.push(device);
        await device.signIn(person);
        return device;
    }

    /** Three colleagues, each on a device, in a group that Anna owns. */
    async function openWard() {
        const people = await createPeople(["Anna", "Ben", "Chiara"]);
        const [anna, ben, chiara] = await Promise.all(people.map(openDevice));
        const group = await succeeds(
            anna.client.management.createGroup({
                id: anna.client.newId(),
                memberIds: [ben.id, chiara.id],
                name: "Ward 3",
            }),
        );
        await eventually(() =>
            expect(ben.chat(group) && chiara.chat(group)).toBeDefined(),
        );
        return { anna, ben, chiara, group };
    }

    return {
        closeDevices,
        createPeople,
        openDevice,
        openWard,
        server: () => server,
    };
}
