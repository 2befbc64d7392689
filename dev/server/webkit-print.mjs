// Runs under gjs, not Node:
// gjs -m webkit-print.mjs <htmlPath> <pdfPath> <width> <height>
/* eslint import/no-unresolved: ["error", { ignore: ["^gi:", "^system$"] }] */
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import System from 'system';

const [htmlPath, pdfPath, width, height] = System.programArgs;
const { POINTS } = Gtk.Unit;

function createPageSetup() {
    const pageSetup = new Gtk.PageSetup();

    pageSetup.set_paper_size(
        Gtk.PaperSize.new_custom(
            'page',
            'page',
            Number(width),
            Number(height),
            POINTS,
        ),
    );
    pageSetup.set_top_margin(0, POINTS);
    pageSetup.set_right_margin(0, POINTS);
    pageSetup.set_bottom_margin(0, POINTS);
    pageSetup.set_left_margin(0, POINTS);

    return pageSetup;
}

function printToFile(webView) {
    const settings = new Gtk.PrintSettings();
    const operation = WebKit.PrintOperation.new(webView);

    settings.set_printer('Print to File');
    settings.set('output-uri', GLib.filename_to_uri(pdfPath, null));
    operation.set_print_settings(settings);
    operation.set_page_setup(createPageSetup());
    operation.connect('failed', (_, error) => {
        console.error(error.message);
        System.exit(1);
    });
    operation.connect('finished', () => Gtk.main_quit());
    operation.print();
}

Gtk.init(null);

const view = new WebKit.WebView({
    is_ephemeral: true,
    settings: new WebKit.Settings({ enable_javascript: false }),
});
const [, htmlBytes] = GLib.file_get_contents(htmlPath);

view.connect('load-changed', (_, event) => {
    if (event === WebKit.LoadEvent.FINISHED) {
        printToFile(view);
    }
});
view.load_html(new TextDecoder().decode(htmlBytes), null);
Gtk.main();
