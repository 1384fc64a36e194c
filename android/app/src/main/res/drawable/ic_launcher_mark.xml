<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="128" android:viewportHeight="128">
    <group android:translateX="16" android:translateY="16">
        <path android:strokeColor="#A8C7FA" android:strokeWidth="8" android:strokeLineCap="round"
            android:pathData="M28.9,30h0.2M45,30h23M28.9,66h0.2M45,66h13" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="8" android:strokeLineCap="round"
            android:pathData="M45,48h27" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineCap="round"
            android:strokeLineJoin="round" android:pathData="M22,48l5,5 9,-10" />
    </group>
</vector>
