<!-- The texts set here show only in the launcher's widget picker. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_card"
    android:orientation="vertical"
    android:padding="@dimen/widget_padding">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/widget_heading"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:text="@string/widget_name" />

        <ImageView
            android:layout_width="18dp"
            android:layout_height="18dp"
            android:contentDescription="@string/app_name"
            android:src="@drawable/ic_notification" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_count"
        style="@style/WidgetText"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="44sp"
        android:autoSizeMinTextSize="14sp"
        android:autoSizeTextType="uniform"
        android:ellipsize="none"
        android:gravity="bottom"
        android:maxLines="2"
        android:text="@string/widget_preview_count"
        android:textSize="36sp" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="1dp"
        android:layout_marginTop="4dp"
        android:layout_marginBottom="7dp"
        android:alpha="0.3"
        android:background="@android:color/white" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText"
        android:maxLines="2"
        android:text="@string/widget_preview_title"
        android:textSize="14sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/widget_due"
        style="@style/WidgetText"
        android:layout_marginTop="2dp"
        android:maxLines="2"
        android:text="@string/widget_preview_due" />
</LinearLayout>
