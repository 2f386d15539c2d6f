<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFD21F" android:pathData="M44,47 L52,47 L62,68 L34,68 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M39,32 H75 V76 H33 V71 H70 V37 H57 V44 H39 Z" />
</vector>
