<!-- Made from assets/icon.svg by npm run icons. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="#7C3AED" android:startColor="#5B54EA" />
</shape>
