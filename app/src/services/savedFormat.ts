interface SavedFormat<Data> {
    serialize(data: Data): string;
    /** Undefined for nothing, for what is damaged and for another version: the app then starts without it. */
    deserialize(text: string | null): Data | undefined;
}

/** How the device keeps data: as JSON, with a `version` to raise when its shape changes. */
export function savedFormat<Data extends object>(version: number): SavedFormat<Data> {
    return {
        serialize: data => JSON.stringify({...data, version}),
        deserialize(text) {
            try {
                const {version: found = 0, ...data} = JSON.parse(text ?? '');
                return found === version ? data : undefined;
            } catch {
                return undefined;
            }
        },
    };
}
