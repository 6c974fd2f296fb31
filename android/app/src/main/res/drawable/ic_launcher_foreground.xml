<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/app-icon.svg, centred in an adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M12 22v-6a4 4 0 0 1 4-4h6M42 12h6a4 4 0 0 1 4 4v6M52 42v6a4 4 0 0 1-4 4h-6M22 52h-6a4 4 0 0 1-4-4v-6"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <!-- The pin's circle is transparent, so that it also shows in the monochrome layer. -->
        <path
            android:fillColor="#34d399"
            android:fillType="evenOdd"
            android:pathData="M32 46c-7-7-10-12-10-17a10 10 0 0 1 20 0c0 5-3 10-10 17zM28 29a4 4 0 0 0 8 0a4 4 0 0 0-8 0z" />
    </group>
</vector>
