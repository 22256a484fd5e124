packages:
    - apps/*
    - packages/*
    - bench
    - e2e

blockExoticSubdeps: true
catalogMode: strict

# Its script copies 500 MB that only a native build needs; `pnpm exec install-skia` runs it.
ignoredBuiltDependencies:
    - "@shopify/react-native-skia"

onlyBuiltDependencies:
    - esbuild

overrides:
    # The persisters would each bring a copy of their own.
    "@tanstack/query-core": 5.109.1
    # 200 MB for a platform that the app does not run on.
    react-native-skia-apple-tvos: "-"

packageExtensions:
    # Its config plugin imports this without declaring it.
    expo-share-intent:
        dependencies:
            "@expo/plist": "*"

patchedDependencies:
    # Unpatched, it opens no more once Android has ended the window behind the camera. The app builds it from source.
    expo-image-picker: patches/expo-image-picker.patch
    # Unpatched, it drops files from a share of several, loses .txt files and repeats an old share.
    expo-share-intent@8.0.1: patches/expo-share-intent@8.0.1.patch

catalog:
    "@axe-core/playwright": ~4.11.0
    "@babel/core": ^7.29.0
    "@expo/metro-runtime": 57.0.19
    "@expo/vector-icons": 15.1.1
    "@gorhom/bottom-sheet": 5.2.14
    "@hookform/resolvers": 7.1.7
    "@legendapp/list": 3.9.3
    "@mediabunny/aac-encoder": 1.64.0
    "@nanostores/react": 1.1.0
    "@notifee/react-native": 9.1.8
    "@playwright/test": 1.66.1
    "@react-native-async-storage/async-storage": 2.2.0
    "@react-native-community/netinfo": 12.0.1
    "@react-native/jest-preset": 0.86.3
    "@react-navigation/native": 7.5.5
    "@react-navigation/native-stack": 7.22.0
    "@shopify/react-native-skia": 2.6.2
    "@tanstack/query-async-storage-persister": 5.108.4
    "@tanstack/react-query": 5.109.1
    "@tanstack/react-query-persist-client": 5.109.0
    "@testing-library/react-native": 13.3.3
    "@types/react": ~19.2.18
    axios: 1.23.0
    escape-string-regexp: 4.0.0
    babel-preset-expo: ~57.0.17
    canvaskit-wasm: 0.41.0
    eslint-config-prettier: 10.3.0
    eslint-plugin-perfectionist: 5.14.0
    eslint-plugin-react-hooks: 7.1.1
    expo: 57.0.34
    expo-asset: ~57.0.22
    expo-audio: ~57.0.5
    expo-build-properties: ~57.0.24
    expo-clipboard: ~57.0.2
    expo-constants: ~57.0.25
    expo-crypto: ~57.0.4
    expo-document-picker: ~57.0.3
    expo-file-system: ~57.0.7
    expo-font: ~57.0.4
    expo-haptics: ~57.0.3
    expo-image: ~57.0.5
    expo-image-manipulator: ~57.0.23
    expo-image-picker: ~57.0.22
    expo-intent-launcher: ~57.0.1
    expo-keep-awake: ~57.0.2
    expo-linking: ~57.0.14
    expo-screen-capture: ~57.0.4
    expo-secure-store: ~57.0.4
    expo-share-intent: 8.0.1
    expo-sharing: ~57.0.27
    expo-splash-screen: ~57.0.12
    expo-status-bar: ~57.0.1
    expo-system-ui: ~57.0.4
    fast-check: ^4.3.0
    heic-to: 1.5.2
    idb-keyval: 6.3.0
    jest: 29.7.0
    jest-expo: 57.0.6
    linkify-it: 6.1.3
    mediabunny: 1.66.8
    nanoevents: ^9.1.0
    nanostores: 1.5.5
    p-limit: ^7.2.0
    postal-mime: ^2.7.0
    react: 19.2.3
    react-dom: 19.2.3
    react-hook-form: 7.95.0
    react-native: 0.86.3
    react-native-gesture-handler: 2.32.0
    react-native-keyboard-controller: 1.21.9
    react-native-reanimated: 4.5.1
    react-native-reanimated-carousel: 5.2.2
    react-native-safe-area-context: 5.7.0
    react-native-screens: 4.26.2
    react-native-svg: 15.15.4
    react-native-web: 0.21.4
    react-native-worklets: 0.10.1
    react-test-renderer: 19.2.3
    smtp-server: 3.23.8
    socket.io-client: 4.8.4
    typescript-eslint: 8.80.0
    zod: 4.7.3
