<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/styles/logo.ts by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="0.6"
        android:scaleY="0.6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M17 15C25.5 17.5 29.5 26 31.2 37.5C31.7 40.6 34 41.7 37 40.8C41 39.6 44 37.2 46.6 33.6C49.5 29.5 53.5 26 59.5 26C65 26 69.2 28.7 71.4 32.8C75.8 32.5 80.6 33.1 85 34.8C80.6 35.5 76.6 36.7 73.2 38.6C73.8 41.3 74 44 73.7 46.8C72.3 60.8 62 71 48.5 71C35.5 71 27 63.5 23.2 51.5C19.8 40.7 16.2 27.5 17 15ZM33 55.6A1.6 1.6 0 0 1 33 52.4H39.5L43.1 45.7A1.6 1.6 0 0 1 46 45.9L50.7 57.4L53.1 53.2A1.6 1.6 0 0 1 54.5 52.4H63.5A1.6 1.6 0 0 1 63.5 55.6H55.4L51.9 61.8A1.6 1.6 0 0 1 49 61.6L44.3 50.2L41.9 54.8A1.6 1.6 0 0 1 40.5 55.6ZM60.8 35a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0Z" />
        <path
            android:pathData="M44.5 70L47 79M53.5 69.5L56 79M40 79H62"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.4" />
    </group>
</vector>
