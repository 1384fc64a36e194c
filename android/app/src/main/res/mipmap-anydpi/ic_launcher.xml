<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launcher" />
    <foreground android:drawable="@drawable/ic_launcher_mark" />
</adaptive-icon>
