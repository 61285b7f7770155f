export interface AndroidLibrary {
  name: string;
  /** An SPDX identifier, or the name of proprietary terms. */
  license: string;
  /** Shown before the licence text: the copyright holder, or where the source is. */
  notice?: string;
  /** The `group:artifact` coordinates in the Gradle files. Empty for a plugin, an asset or a transitive dependency. */
  modules: string[];
}

const META_COPYRIGHT = 'Copyright Meta Platforms, Inc. and affiliates';

/** What the Android build adds to the npm packages. Run `npm run generate-about-data` after a change. */
export const ANDROID_LIBRARIES: AndroidLibrary[] = [
  {
    name: 'AndroidX',
    license: 'Apache-2.0',
    modules: [
      'androidx.activity:activity',
      'androidx.core:core-ktx',
      'androidx.core:core-splashscreen',
    ],
  },
  {
    name: 'Bouncy Castle',
    license: 'MIT',
    notice: 'Copyright The Legion of the Bouncy Castle Inc.',
    modules: ['org.bouncycastle:bcprov-jdk15to18'],
  },
  {
    name: 'CameraX',
    license: 'Apache-2.0',
    modules: ['androidx.camera:camera-camera2', 'androidx.camera:camera-lifecycle'],
  },
  {
    name: 'Chaquopy',
    license: 'MIT',
    notice: 'Copyright Chaquo Ltd and contributors',
    modules: [],
  },
  { name: 'Conscrypt', license: 'Apache-2.0', modules: ['org.conscrypt:conscrypt-android'] },
  {
    name: 'Google Play Billing',
    license: 'Android SDK License',
    modules: ['com.android.billingclient:billing'],
  },
  {
    name: 'Hermes',
    license: 'MIT',
    notice: META_COPYRIGHT,
    modules: ['com.facebook.react:hermes-android'],
  },
  {
    name: 'Kotlin',
    license: 'Apache-2.0',
    modules: [
      'org.jetbrains.kotlinx:kotlinx-coroutines-android',
      'org.jetbrains.kotlinx:kotlinx-coroutines-core',
      'org.jetbrains.kotlinx:kotlinx-serialization-json',
    ],
  },
  {
    name: 'Ktor',
    license: 'Apache-2.0',
    modules: ['io.ktor:ktor-http-cio', 'io.ktor:ktor-network'],
  },
  { name: 'Leptonica', license: 'BSD-2-Clause', notice: 'Copyright Leptonica', modules: [] },
  {
    name: 'libadb-android',
    license: 'Apache-2.0',
    modules: ['com.github.MuntashirAkon:libadb-android'],
  },
  {
    name: 'ML Kit',
    license: 'ML Kit Terms of Service',
    modules: ['com.google.mlkit:text-recognition'],
  },
  {
    name: 'OkHttp',
    license: 'Apache-2.0',
    modules: ['com.squareup.okhttp3:okhttp', 'com.squareup.okhttp3:okhttp-tls'],
  },
  {
    name: 'Python',
    license: 'PSF-2.0',
    notice: 'Copyright Python Software Foundation',
    modules: [],
  },
  {
    name: 'react-android',
    license: 'MIT',
    notice: META_COPYRIGHT,
    modules: ['com.facebook.react:react-android'],
  },
  {
    name: 'Rhino',
    license: 'MPL-2.0',
    notice: 'Source: https://github.com/mozilla/rhino',
    modules: ['org.mozilla:rhino'],
  },
  {
    name: 'spake2-java',
    license: 'LGPL-3.0',
    notice: 'Source: https://github.com/MuntashirAkon/spake2-java',
    modules: [],
  },
  { name: 'Tesseract tessdata', license: 'Apache-2.0', modules: [] },
  {
    name: 'Tesseract4Android',
    license: 'Apache-2.0',
    modules: ['cz.adaptech.tesseract4android:tesseract4android'],
  },
  { name: 'ZXing', license: 'Apache-2.0', modules: ['com.google.zxing:core'] },
];
