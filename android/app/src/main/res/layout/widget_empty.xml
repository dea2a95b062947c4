<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_card"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="@dimen/widget_padding">

    <ImageView
        android:layout_width="44dp"
        android:layout_height="44dp"
        android:contentDescription="@string/app_name"
        android:src="@drawable/ic_notification" />

    <!-- No default text: this layout also shows before the snapshot has been read. -->
    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetText"
        android:layout_marginTop="8dp"
        android:gravity="center"
        android:maxLines="3"
        android:textSize="14sp"
        android:textStyle="bold" />
</LinearLayout>
