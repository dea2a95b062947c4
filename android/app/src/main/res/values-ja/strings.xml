<resources>
    <string name="app_name">すみずみ</string>
    <string name="widget_name">次の期限</string>
    <string name="widget_description">いちばん近い手続きの期限まで、あと何日かを表示します。</string>
    <string name="widget_empty">今後の期限はありません</string>
    <string name="widget_preview_count">5<font size="14">\u0020日</font></string>
    <string name="widget_preview_title">住所変更の届出</string>
    <string name="widget_preview_due">4月15日</string>
</resources>
