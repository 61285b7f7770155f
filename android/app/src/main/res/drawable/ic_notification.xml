<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher mark with one heavier ripple, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group android:translateX="-26" android:translateY="-24.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M79,39.6 L71.6,37.2 C70,33.8 66.8,31.8 63.2,31.8 C58.6,31.8 55.8,34.6 53.8,38 C52.2,40.7 49.9,42.3 47.4,42.3 C46.2,42.3 45.4,41.7 45,40.5 L41.6,29.3 C41.2,28 40,27.5 38.8,28 L34.6,29.9 C33.4,30.5 33,31.6 33.5,32.8 L39.4,48.4 C41.8,57.4 47.8,62.6 55.6,62.6 C65.4,62.6 72,55.4 72.3,45.4 C72.4,43.4 72.9,42.2 74.4,41.5 Z M63.6,38.6 a1.7,1.7 0 1,0 3.4,0 a1.7,1.7 0 1,0 -3.4,0 Z M45.6,49.4 C51.6,54 59,52.6 61.6,45.4 C63,55.6 51,59.6 45.6,49.4 Z" />
        <path
            android:pathData="M52,62 L50.8,71.4 M58,62 L56.8,71.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:pathData="M43,67.5 C41.4,68.6 40.5,70 40.5,71.4 C40.5,75 46.5,77.6 54,77.6 C61.5,77.6 67.5,75 67.5,71.4 C67.5,70 66.6,68.6 65,67.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.4" />
    </group>
</vector>
