<?xml version="1.0" encoding="utf-8"?>
<!-- A wren above a tap ripple, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.92" android:scaleY="0.92">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M79,39.6 L71.6,37.2 C70,33.8 66.8,31.8 63.2,31.8 C58.6,31.8 55.8,34.6 53.8,38 C52.2,40.7 49.9,42.3 47.4,42.3 C46.2,42.3 45.4,41.7 45,40.5 L41.6,29.3 C41.2,28 40,27.5 38.8,28 L34.6,29.9 C33.4,30.5 33,31.6 33.5,32.8 L39.4,48.4 C41.8,57.4 47.8,62.6 55.6,62.6 C65.4,62.6 72,55.4 72.3,45.4 C72.4,43.4 72.9,42.2 74.4,41.5 Z M63.6,38.6 a1.7,1.7 0 1,0 3.4,0 a1.7,1.7 0 1,0 -3.4,0 Z M45.6,49.4 C51.6,54 59,52.6 61.6,45.4 C63,55.6 51,59.6 45.6,49.4 Z" />
        <path
            android:pathData="M52,62 L50.8,71.4 M58,62 L56.8,71.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.2" />
        <path
            android:pathData="M45.6,67.9 C43.4,69 42,70.4 42,72 C42,75 47.4,77.2 54,77.2 C60.6,77.2 66,75 66,72 C66,70.4 64.6,69 62.4,67.9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.2" />
        <path
            android:pathData="M39.6,65.6 C36.8,67.4 35.2,69.6 35.2,72 C35.2,77.6 43.6,82 54,82 C64.4,82 72.8,77.6 72.8,72 C72.8,69.6 71.2,67.4 68.4,65.6"
            android:strokeAlpha="0.55"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
