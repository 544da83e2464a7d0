<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="15" android:translateY="15">
        <path
            android:fillColor="@color/icon_foreground"
            android:fillType="evenOdd"
            android:pathData="M12,2a10,10 0 0 1 0,20H3.5A1.5,1.5 0 0 1 2,20.5V12A10,10 0 0 1 12,2ZM7.34,14.54l7.2,-7.2a1.5,1.5 0 0 1 2.12,2.12l-7.2,7.2a1.5,1.5 0 0 1 -2.12,-2.12Z" />
    </group>
</vector>
