<!-- Made from assets/icon.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M52.1 31.6 A2.7 2.7 0 0 1 55.9 31.6 Q66 41.7 78.1 46.5 A2.7 2.7 0 0 1 76.1 51.5 Q64.1 46.8 54 37.3 Q43.9 46.8 31.9 51.5 A2.7 2.7 0 0 1 29.9 46.5 Q42 41.7 52.1 31.6 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54 41.6 Q61.9 48.4 70.6 52.6 V71 A4 4 0 0 1 66.6 75 H41.4 A4 4 0 0 1 37.4 71 V52.6 Q46.1 48.4 54 41.6 Z M47.8 58.6 L51.7 62.5 L60.3 53.9 A2.7 2.7 0 0 1 64.1 57.7 L53.6 68.2 A2.7 2.7 0 0 1 49.8 68.2 L44 62.4 A2.7 2.7 0 0 1 47.8 58.6 Z" />
    </group>
</vector>
