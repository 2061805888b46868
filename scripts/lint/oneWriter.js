const WRITES = /^(insert|upsert|update|increment|delete|bulkInsert|insertOrUpdate)$/;

/** An ESLint rule: a table is written only from its own subject's folder, whose functions also record the change. */
export const oneWriter = {
    meta: {messages: {foreign: '{{table}} belongs to another subject: call a function of that one.'}},
    create: context => ({
        'ImportDeclaration[source.value=/^\\.\\..*\\w\\Wtables$/]': declaration => {
            for (const {name, references} of context.sourceCode.getDeclaredVariables(declaration)) {
                for (const {identifier} of references) {
                    const {callee} = identifier.parent;
                    if (callee && WRITES.test((callee.property ?? callee).name)) {
                        context.report({node: identifier, messageId: 'foreign', data: {table: name}});
                    }
                }
            }
        },
    }),
};
